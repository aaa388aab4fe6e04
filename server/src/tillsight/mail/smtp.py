import asyncio

from tillsight.core.errors import ConfigurationError
from tillsight.core.settings import get_settings
from tillsight.mail.models import OutgoingMail

SMTP_TIMEOUT_SECONDS = 15


def send_over_smtp(mail: OutgoingMail) -> None:
    # Imported here because only the worker sends mail, and the import slows every other process.
    from fastapi_mail import (
        ConnectionConfig,
        FastMail,
        MessageSchema,
        MessageType,
        MultipartSubtypeEnum,
    )

    settings = get_settings()
    if not settings.smtp_host or not settings.smtp_from:
        raise ConfigurationError("SMTP_HOST and SMTP_FROM must be set to send mail")
    connection = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_FROM=settings.smtp_from,
        MAIL_FROM_NAME="Tillsight",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[mail.recipient],
        subject=mail.subject,
        subtype=MessageType.plain,
        body=mail.text_body,
        alternative_body=mail.html_body,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )
    asyncio.run(FastMail(connection).send_message(message))
