<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f2f0; color: #1c1917; font: 15px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 4px 12px; color: #b4470a; font-size: 17px; font-weight: 700">Tillsight</p>
      <div style="padding: 24px; border-radius: 22px; background: #ffffff">
        <p style="margin: 0">{{ content.introduction }}</p>
        {% if content.highlight %}
        <p style="margin: 8px 0 0; font-size: 34px; font-weight: 700">{{ content.highlight }}</p>
        {% endif %}
        {% for table in content.tables if table %}
        <table style="width: 100%; margin-top: 20px; border-collapse: collapse">
          {% for label, value in table %}
          <tr>
            <th scope="row" style="padding: 8px 0; border-top: 1px solid #e7e3df; color: #6b645e; font-weight: 400; text-align: left">{{ label }}</th>
            <td style="padding: 8px 0; border-top: 1px solid #e7e3df; font-weight: 600; text-align: right">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endfor %}
      </div>
      <p style="margin: 12px 4px 0; color: #6b645e; font-size: 13px">{{ content.footnote }}</p>
    </div>
  </body>
</html>
