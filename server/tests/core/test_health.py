async def test_health_needs_no_token_and_reports_redis(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"isRedisAvailable": True}
