from collections.abc import Sequence
from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("tillsight.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """Plain text, which the templates lay out and escape."""

    subject: str
    introduction: str
    highlight: str | None = None
    tables: Sequence[Sequence[tuple[str, str]]] = ()
    footnote: str


def render_mail(template_name: str, content: MailContent) -> str:
    return environment.get_template(template_name).render(content=content)
