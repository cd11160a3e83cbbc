from sqlalchemy import make_url, select

from setlight.core.context import open_context
from setlight.core.resources import open_resources


async def test_both_pools_accept_sslmode_in_the_url(settings, dependencies):
    url = make_url(settings.database_url).update_query_dict({"sslmode": "prefer"})
    settings.database_url = url.render_as_string(hide_password=False)

    async with (
        open_resources(settings, dependencies) as resources,
        open_context(resources) as context,
    ):
        [row] = await resources.read_pool.fetch_rows("SELECT 1", [])
        assert (row[0], await context.session.scalar(select(1))) == (1, 1)
