"""The worker's development entry point: a thread pool with an embedded scheduler."""

from dev.mailbox import write_to_mailbox
from tillsight.worker import app

WORKER_ARGUMENTS = [
    "--quiet",
    "worker",
    "--loglevel=warning",
    "--pool=threads",
    "--concurrency=2",
    "--without-gossip",
    "--without-mingle",
    "--without-heartbeat",
    "--beat",
    # The base scheduler keeps its state in memory instead of a file.
    "--scheduler=celery.beat:Scheduler",
]

if __name__ == "__main__":
    app.conf.update(mail_transport=write_to_mailbox)
    app.worker_main(WORKER_ARGUMENTS)
