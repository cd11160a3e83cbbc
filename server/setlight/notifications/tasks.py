from datetime import timedelta

from setlight.core.task_runner import PeriodicTask, Task
from setlight.notifications import announcements, digest, emails, fan_out, inbox

TASKS: list[Task | PeriodicTask] = [
    Task("announce_event", announcements.announce_event),
    Task("announce_event_change", announcements.announce_event_change),
    Task("announce_slot_change", announcements.announce_slot_change),
    Task("announce_slot_changes", announcements.announce_slot_changes),
    Task("announce_claim_decision", announcements.announce_claim_decision),
    Task("announce_clip_result", announcements.announce_clip_result),
    Task("announce_clip_moderation", announcements.announce_clip_moderation),
    Task("announce_source_sync", announcements.announce_source_sync),
    Task("deliver_notification_batch", fan_out.deliver_batch),
    Task("send_notification_email", emails.send_notification_email),
    Task("enqueue_due_digests", digest.enqueue_due_digests),
    Task("send_digest_email", digest.send_digest_email),
    PeriodicTask("start_digests", digest.enqueue_due_digests, timedelta(minutes=15)),
    PeriodicTask(
        "delete_expired_notifications", inbox.delete_expired_notifications, timedelta(hours=1)
    ),
]
