from datetime import UTC, datetime, timedelta

import pytest

from setlight.core.mail import MailDeliveryError
from setlight.events.models import EventStatus
from setlight.notifications.changes import EventChange
from setlight.notifications.triggers import notify_event_changed, notify_event_published

# 10:00 in Berlin on the day after the tests' start time.
DIGEST_TIME = datetime(2027, 1, 16, 9, tzinfo=UTC)


@pytest.fixture
async def unsubscribe_url(saved_event, run_trigger, mailbox):
    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)
    return mailbox.messages.pop()["List-Unsubscribe"].strip("<>")


@pytest.fixture
async def announced_events(factory, followed_dj, run_trigger):
    starts_at = factory.now + timedelta(days=7)
    events = [
        await factory.create_event(title, djs=[followed_dj], starts_at=starts_at)
        for title in ("Low Tide", "Quicksilver")
    ]
    for event in events:
        await run_trigger(notify_event_published, event)
    return events


@pytest.fixture
def send_digests(clock, run_trigger, mailbox):
    async def send_digests_at(time):
        clock.current_time = time
        await run_trigger(lambda context: context.task_queue.enqueue("enqueue_due_digests"))

    return send_digests_at


async def test_email_offers_one_click_unsubscribe(saved_event, run_trigger, mailbox):
    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    [email] = mailbox.messages
    assert email["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"
    assert email["List-Unsubscribe"].strip("<>") in mailbox.get_last_text()


async def test_subject_starts_with_the_change(saved_event, run_trigger, mailbox):
    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    assert mailbox.messages[0]["Subject"] == "New time or venue: Hollow Frequencies"


async def test_title_is_escaped_in_the_html_part(factory, saved_event, run_trigger, mailbox):
    await factory.update_row(saved_event, title="<b>Loud</b>")

    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    assert "<b>" not in mailbox.messages[0].get_body(["html"]).get_content()


async def test_html_part_shows_the_flyer(factory, saved_event, run_trigger, mailbox):
    flyer = await factory.create_media()
    await factory.update_row(saved_event, flyer_media_id=flyer.id)

    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    [email] = mailbox.messages
    assert f"/media/{flyer.id}/thumb.jpg" in email.get_body("html").get_content()


async def test_failed_delivery_is_retried_without_a_second_notification(
    user, saved_event, run_trigger, run_pending_tasks, read_inbox, mailbox
):
    mailbox.reply = "451 Try again later"
    with pytest.raises(MailDeliveryError):
        await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)
    mailbox.reply = "250 OK"
    mailbox.messages.clear()

    await run_pending_tasks()

    assert len(mailbox.messages) == 1
    assert len(await read_inbox(user)) == 1


@pytest.mark.parametrize("header_name", ["Message-ID", "List-Unsubscribe"])
async def test_repeated_update_keeps_its_header(
    saved_event, run_trigger, run_pending_tasks, mailbox, header_name
):
    mailbox.reply = "451 Try again later"
    with pytest.raises(MailDeliveryError):
        await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)
    mailbox.reply = "250 OK"

    await run_pending_tasks()

    first_email, second_email = mailbox.messages
    assert first_email[header_name] == second_email[header_name]


@pytest.mark.parametrize("header_name", ["Message-ID", "List-Unsubscribe"])
async def test_repeated_digest_keeps_its_header(
    announced_events, send_digests, run_pending_tasks, mailbox, header_name
):
    mailbox.reply = "451 Try again later"
    with pytest.raises(MailDeliveryError):
        await send_digests(DIGEST_TIME)
    mailbox.reply = "250 OK"

    await run_pending_tasks()

    first_email, second_email = mailbox.messages
    assert first_email[header_name] == second_email[header_name]


async def test_each_recipient_gets_another_message_id(factory, saved_event, run_trigger, mailbox):
    await factory.create_save(await factory.create_user(), saved_event)

    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    first_email, second_email = mailbox.messages
    assert first_email["Message-ID"] != second_email["Message-ID"]


async def test_opening_the_unsubscribe_link_changes_nothing(
    anonymous_client, client, unsubscribe_url
):
    response = await anonymous_client.get(unsubscribe_url)

    assert "Stop these emails?" in response.text
    assert (await client.get("/me/notification-settings")).json()["updateEmails"]


async def test_one_click_unsubscribe_stops_emails_and_keeps_the_inbox(
    anonymous_client, user, saved_event, unsubscribe_url, run_trigger, read_inbox, mailbox
):
    response = await anonymous_client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})
    await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)

    assert "You’re unsubscribed" in response.text
    assert mailbox.messages == []
    assert len(await read_inbox(user)) == 2


@pytest.mark.parametrize("token", ["unknown", "%00"])
async def test_unknown_unsubscribe_token_is_404(anonymous_client, token):
    assert (await anonymous_client.post(f"/unsubscribe/digest/{token}")).status_code == 404


async def test_digest_waits_for_ten_in_the_home_city(announced_events, send_digests, mailbox):
    await send_digests(DIGEST_TIME - timedelta(minutes=1))

    assert mailbox.messages == []


async def test_digest_lists_the_days_events_once(announced_events, send_digests, mailbox):
    await send_digests(DIGEST_TIME)
    await send_digests(DIGEST_TIME + timedelta(days=1))

    [email] = mailbox.messages
    assert email["Subject"] == "2 new gigs for you"
    assert all(f"/e/{event.id}" in mailbox.get_last_text() for event in announced_events)


async def test_digest_gives_the_current_date_of_a_moved_event(
    factory, announced_events, send_digests, mailbox
):
    event = announced_events[0]
    event.set_schedule(event.venue, event.starts_at + timedelta(1), event.ends_at + timedelta(1))
    await factory.session.flush()

    await send_digests(DIGEST_TIME)

    assert "Low Tide\r\nSat 23 Jan · Kesselwerk\r\nYou follow Madra Vey" in mailbox.get_last_text()


async def test_digest_omits_a_cancelled_event(factory, announced_events, send_digests, mailbox):
    await factory.update_row(announced_events[0], status=EventStatus.CANCELLED)

    await send_digests(DIGEST_TIME)

    assert "Low Tide" not in mailbox.get_last_text()


async def test_no_digest_is_sent_for_read_notifications(
    client, announced_events, send_digests, mailbox
):
    await client.post("/notifications/read")

    await send_digests(DIGEST_TIME)

    assert mailbox.messages == []


async def test_suspended_account_gets_no_digest(
    announced_events, send_digests, factory, user, mailbox
):
    await factory.update_row(user, suspended_at=factory.now)

    await send_digests(DIGEST_TIME)

    assert mailbox.messages == []


async def test_digest_omits_a_removed_dj(
    announced_events, send_digests, factory, followed_dj, mailbox
):
    await factory.update_row(followed_dj, removed_at=factory.now)

    await send_digests(DIGEST_TIME)

    assert mailbox.messages == []


async def test_delayed_email_about_a_removed_event_is_dropped(
    factory, saved_event, run_trigger, run_pending_tasks, mailbox
):
    mailbox.reply = "451 Try again later"
    with pytest.raises(MailDeliveryError):
        await run_trigger(notify_event_changed, saved_event, EventChange.MOVED)
    mailbox.messages.clear()
    await factory.update_row(saved_event, removed_at=factory.now)

    await run_pending_tasks()

    assert mailbox.messages == []
