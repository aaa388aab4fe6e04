from tillsight.core.jobs import celery_app
from tillsight.mail.tasks import send_due_mail


def run_mail_task(transport):
    celery_app.conf.update(mail_transport=transport)
    send_due_mail()


def collect_mail():
    """Run the mail task and return what it sent."""
    sent_mail = []
    run_mail_task(sent_mail.append)
    return sent_mail
