import socket
from contextlib import suppress
from email import message_from_bytes, policy
from unittest.mock import AsyncMock, Mock

import pytest
from aiosmtpd.controller import Controller

from tests.support.mail import collect_mail, run_mail_task
from tillsight.core.database import open_transaction
from tillsight.core.settings import get_settings
from tillsight.mail.outbox import queue_mail
from tillsight.mail.rendering import MailContent

CONTENT = MailContent(subject="Café\r\nBcc: x@example.com", introduction="<b>Hi</b>", footnote="")


@pytest.fixture
def queued_mail(user):
    with open_transaction() as db:
        queue_mail(db, user=user, content=CONTENT)


@pytest.fixture
def failed_mail(queued_mail):
    run_mail_task(Mock(side_effect=ConnectionError))


@pytest.fixture
def received_message(queued_mail, monkeypatch):
    """The queued mail as a local SMTP server receives it."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
    smtp_settings = {"host": host, "port": port, "security": "none", "from": "app@example.com"}
    for name, value in smtp_settings.items():
        monkeypatch.setattr(get_settings(), f"smtp_{name}", value)
    handler = Mock(spec=["handle_DATA"], handle_DATA=AsyncMock(return_value="250 OK"))
    controller = Controller(handler, hostname=host, port=port, ready_timeout=30)
    controller.start()
    run_mail_task(transport=None)
    controller.stop()
    *_, envelope = handler.handle_DATA.call_args.args
    return message_from_bytes(envelope.content, policy=policy.default)


def test_line_break_in_the_subject_adds_no_header(received_message):
    assert received_message["Subject"] == "Café Bcc: x@example.com"


def test_html_part_escapes_markup(received_message):
    assert "&lt;b&gt;Hi&lt;/b&gt;" in received_message.get_body(["html"]).get_content()


def test_text_part_keeps_the_text_as_written(received_message):
    assert received_message.get_body(["plain"]).get_content().strip() == "<b>Hi</b>"


@pytest.mark.usefixtures("queued_mail")
def test_mail_is_sent_once():
    assert [len(collect_mail()), len(collect_mail())] == [1, 0]


def test_mail_of_a_rolled_back_transaction_is_not_sent(user):
    with suppress(RuntimeError), open_transaction() as db:
        queue_mail(db, user=user, content=CONTENT)
        raise RuntimeError

    assert collect_mail() == []


@pytest.mark.usefixtures("failed_mail")
@pytest.mark.parametrize(("seconds", "expected_count"), [(30, 0), (61, 1)])
def test_failed_mail_is_retried_after_a_minute(advance_time, seconds, expected_count):
    advance_time(seconds=seconds)

    assert len(collect_mail()) == expected_count
