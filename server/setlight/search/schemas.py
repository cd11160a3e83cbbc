from setlight.brands.summary import BrandSummary
from setlight.core.schemas import ApiModel
from setlight.djs.summary import DjSummary
from setlight.events.card import EventCard
from setlight.genres.schemas import GenreSummary


class SearchResults(ApiModel):
    djs: list[DjSummary]
    events: list[EventCard]
    genres: list[GenreSummary]
    brands: list[BrandSummary]
