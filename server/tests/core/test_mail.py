import pytest

from setlight.core.mail import MailDeliveryError, send_email

RECIPIENT = "lena@example.com"


async def test_message_has_a_text_and_an_html_part(settings, mailbox):
    await send_email(settings, RECIPIENT, "Røza", "Grüße", "<p>Grüße</p>")

    [message] = mailbox.messages
    assert message["Subject"] == "Røza"
    assert [part.get_content().strip() for part in message.iter_parts()] == [
        "Grüße",
        "<p>Grüße</p>",
    ]


async def test_line_break_in_the_subject_adds_no_header(settings, mailbox):
    await send_email(settings, RECIPIENT, "Party\r\nBcc: other@example.com", "text", "html")

    assert mailbox.messages[0]["Subject"] == "Party Bcc: other@example.com"


async def test_long_url_header_is_not_encoded(settings, mailbox):
    header_value = f"<https://setlight.example.com/unsubscribe?token={'a' * 100}>"

    await send_email(settings, RECIPIENT, "Hi", "text", "html", {"List-Unsubscribe": header_value})

    assert dict(mailbox.messages[0].raw_items())["List-Unsubscribe"] == header_value


async def test_starttls_never_falls_back_to_plaintext(settings, mailbox):
    settings.smtp_security = "starttls"

    with pytest.raises(MailDeliveryError):
        await send_email(settings, RECIPIENT, "Hi", "text", "html")
