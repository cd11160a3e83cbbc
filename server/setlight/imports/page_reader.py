"""Reads the events of a downloaded page, following its links if it only lists them."""

import asyncio
from urllib.parse import urlsplit

from setlight.imports.fetching.downloader import DownloadedPage, PageDownloader
from setlight.imports.fetching.page_fetcher import FetchError
from setlight.imports.parsers.calendar import RecurrenceWindow
from setlight.imports.parsers.listing import NoEventDataError, deduplicate_events, parse_listing
from setlight.imports.parsers.types import ImportFileError, ParseResult, SkippedItem

MAX_FOLLOWED_LINKS = 10


async def read_page(
    downloader: PageDownloader, page: DownloadedPage, window: RecurrenceWindow
) -> ParseResult:
    """`event_links` of the result is empty unless its events come from linked pages."""
    result = await asyncio.to_thread(parse_listing, page.content, window, page.url)
    host = urlsplit(page.url).netloc
    links = [link for link in dict.fromkeys(result.event_links) if urlsplit(link).netloc == host]
    result.event_links = [] if result.events else links
    for link in result.event_links[:MAX_FOLLOWED_LINKS]:
        try:
            if linked_page := await downloader.download_page(link):
                linked_result = await asyncio.to_thread(
                    parse_listing, linked_page.content, window, linked_page.url
                )
                result.events += linked_result.events
                result.skipped_items += linked_result.skipped_items
        except NoEventDataError:
            continue
        except (FetchError, ImportFileError) as error:
            result.skipped_items.append(SkippedItem(link, str(error)))
    if not result.has_event_data:
        raise NoEventDataError
    if len(result.event_links) > MAX_FOLLOWED_LINKS:
        reason = f"We follow the first {MAX_FOLLOWED_LINKS} event links of a page."
        result.skipped_items.append(SkippedItem("The later links on the page", reason))
    result.events = deduplicate_events(result.events)
    return result
