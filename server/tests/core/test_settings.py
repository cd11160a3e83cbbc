import pytest

from setlight.core.settings import ProductionSettings

COMPLETE_VALUES = {
    "database_url": "postgresql://database.example.com/setlight",
    "redis_url": "redis://redis.example.com",
    "public_base_url": "https://setlight.example.com/",
    "media_directory": "/srv/media",
    "support_email": "support@example.com",
    "smtp_host": "mail.example.com",
    "smtp_sender": "hello@example.com",
    "apple_client_ids": "",
}


def test_complete_settings_are_accepted():
    assert ProductionSettings(**COMPLETE_VALUES).public_base_url == "https://setlight.example.com"


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"database_url": ""}, "DATABASE_URL is required"),
        ({"redis_url": "localhost:6379"}, "must start with redis://"),
        ({"smtp_username": "setlight"}, "SMTP_PASSWORD is required"),
        ({"apple_client_ids": "app.setlight"}, "APPLE_PRIVATE_KEY is required"),
        ({"smtp_security": "none"}, "SMTP_SECURITY=none is not allowed"),
        ({"public_base_url": "http://setlight.example.com"}, "PUBLIC_BASE_URL must use https"),
    ],
)
def test_unsafe_setting_is_refused_by_name(values, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        ProductionSettings(**COMPLETE_VALUES | values)


def test_plaintext_smtp_is_allowed_on_loopback():
    values = {"smtp_security": "none", "smtp_host": "localhost"}

    assert ProductionSettings(**COMPLETE_VALUES | values).smtp_security == "none"
