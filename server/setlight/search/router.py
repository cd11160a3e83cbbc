from typing import Annotated

from fastapi import APIRouter, Query, Response

from setlight.accounts.authentication import CurrentUserId
from setlight.core.context import RequestContext
from setlight.core.pagination import PageSize
from setlight.search import service
from setlight.search.schemas import SearchResults

router = APIRouter(tags=["search"])


@router.get("/search", response_model=SearchResults)
async def search_catalog(
    context: RequestContext,
    user_id: CurrentUserId,
    q: Annotated[str, Query(max_length=100)],
    limit: PageSize = 10,
) -> Response:
    """Rank exact matches, then prefixes, then substrings; `limit` applies to each group."""
    return await service.search_catalog(context, user_id, q, limit)
