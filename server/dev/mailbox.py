"""The stand-in for SMTP."""

import sys

from tillsight.core.settings import get_settings
from tillsight.mail.models import OutgoingMail


def write_to_mailbox(mail: OutgoingMail) -> None:
    """Write the mail to STORAGE_DIRECTORY/mail as a text file and an HTML file."""
    directory = get_settings().storage_directory / "mail"
    directory.mkdir(parents=True, exist_ok=True)
    text_path = directory / f"{mail.id}.txt"
    text = f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text_body}\n"
    text_path.write_text(text, encoding="utf-8")
    text_path.with_suffix(".html").write_text(mail.html_body, encoding="utf-8")
    print(f"Mail to {mail.recipient}: {text_path}", file=sys.stderr)
