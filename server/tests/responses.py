"""Fetches responses and validates them against their schema."""

from setlight.core.schemas import Page


async def fetch_model(client, path, model, **params):
    response = await client.get(path, params=params)
    assert response.status_code == 200, response.text
    return model.model_validate_json(response.content, extra="forbid")


async def fetch_items(client, path, model, **params):
    """Return the items of every page."""
    page = await fetch_model(client, path, Page[model], **params)
    if page.next_cursor is None:
        return page.items
    params["cursor"] = page.next_cursor
    return page.items + await fetch_items(client, path, model, **params)
