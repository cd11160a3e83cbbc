"""The resolver and the transport are injected, so these tests open no connection."""

import asyncio
import gzip

import httpx2
import pytest

from setlight.imports.fetching.downloader import PageDownloader
from setlight.imports.fetching.http_fetcher import MAX_PAGE_BYTES, HttpPageFetcher
from setlight.imports.fetching.page_fetcher import FetchError, SiteRefusedError
from setlight.imports.fetching.urls import normalize_source_url

PUBLIC_ADDRESS = "93.184.216.34"
PAGE_URL = "https://gigs.example/dates"


def build_downloader(responses_by_path, addresses_by_host=None, **options):
    requests = []

    async def resolve_host(host):
        return (addresses_by_host or {}).get(host, [PUBLIC_ADDRESS])

    async def handle_request(request):
        requests.append(request)
        response = responses_by_path.get(request.url.path, httpx2.Response(404))
        return await response() if callable(response) else response

    fetcher = HttpPageFetcher(resolve_host, httpx2.MockTransport(handle_request))
    return PageDownloader(fetcher, **options), requests


def build_redirect(location):
    return httpx2.Response(302, headers={"location": location})


async def test_request_goes_to_the_checked_address_under_the_original_host_name():
    downloader, requests = build_downloader({"/dates": httpx2.Response(200, content=b"gigs")})

    page = await downloader.download_page(PAGE_URL)

    assert page.content == b"gigs"
    assert requests[-1].url.host == PUBLIC_ADDRESS
    assert requests[-1].headers["host"] == "gigs.example"
    assert requests[-1].extensions["sni_hostname"] == "gigs.example"


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "10.0.0.8", "192.168.0.8", "169.254.0.8", "100.64.0.8", "224.0.0.8"),
        *("::1", "fd12::8", "::ffff:10.0.0.8", "64:ff9b::a00:8", "2002:a00:8::"),
    ],
)
async def test_host_with_a_non_public_address_gets_no_request(address):
    downloader, requests = build_downloader({}, {"gigs.example": [PUBLIC_ADDRESS, address]})

    with pytest.raises(FetchError, match="public website"):
        await downloader.download_page(PAGE_URL)
    assert requests == []


async def test_redirect_to_a_non_public_address_is_refused():
    downloader, requests = build_downloader(
        {"/dates": build_redirect("https://inner.example/")}, {"inner.example": ["10.0.0.8"]}
    )

    with pytest.raises(FetchError, match="public website"):
        await downloader.download_page(PAGE_URL)
    assert {request.headers["host"] for request in requests} == {"gigs.example"}


async def test_relative_redirect_is_followed():
    downloader, _ = build_downloader(
        {"/dates": build_redirect("/2027"), "/2027": httpx2.Response(200)}
    )

    assert (await downloader.download_page(PAGE_URL)).url == "https://gigs.example/2027"


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (build_redirect("http://gigs.example/plain"), "isn’t secure"),
        (build_redirect("/dates"), "keeps forwarding"),
        (httpx2.Response(404), "no page at this link"),
        (httpx2.Response(500), "answered with an error"),
    ],
)
async def test_failure_names_its_cause(response, expected_message):
    downloader, _ = build_downloader({"/dates": response})

    with pytest.raises(FetchError, match=expected_message):
        await downloader.download_page(PAGE_URL)


async def test_size_limit_applies_after_decompression():
    content = gzip.compress(bytes(MAX_PAGE_BYTES + 1))
    response = httpx2.Response(200, content=content, headers={"content-encoding": "gzip"})
    downloader, _ = build_downloader({"/dates": response})

    with pytest.raises(FetchError, match="larger than 5 MB"):
        await downloader.download_page(PAGE_URL)


async def test_site_that_never_answers_times_out():
    downloader, _ = build_downloader({"/dates": asyncio.Event().wait}, timeout_seconds=0.01)

    with pytest.raises(FetchError, match="didn’t answer within"):
        await downloader.download_page(PAGE_URL)


@pytest.mark.parametrize("status_code", [202, 403, 406])
async def test_refusal_offers_the_alternatives(status_code):
    downloader, _ = build_downloader({"/dates": httpx2.Response(status_code)})

    with pytest.raises(SiteRefusedError, match="calendar feed or upload"):
        await downloader.download_page(PAGE_URL)


async def test_page_disallowed_by_robots_txt_is_not_requested():
    rules = httpx2.Response(200, content=b"User-agent: *\nDisallow: /*tes$")
    downloader, requests = build_downloader({"/robots.txt": rules})

    with pytest.raises(SiteRefusedError):
        await downloader.download_page(PAGE_URL)
    assert [request.url.path for request in requests] == ["/robots.txt"]


async def test_unchanged_page_gives_none():
    downloader, requests = build_downloader({"/dates": httpx2.Response(304)})

    assert await downloader.download_page(PAGE_URL, etag='"v1"') is None
    assert requests[-1].headers["if-none-match"] == '"v1"'


@pytest.mark.parametrize(
    "link", ["webcal://gigs.example/dates", " Gigs.Example/dates#top ", "HTTP://gigs.example/dates"]
)
def test_typed_link_becomes_https(link):
    assert normalize_source_url(link) == PAGE_URL


@pytest.mark.parametrize(
    "link", ["", "my gigs", "ftp://gigs.example/a", "https://me:pw@gigs.example", "a.example:99999"]
)
def test_unusable_link_is_refused(link):
    with pytest.raises(FetchError):
        normalize_source_url(link)
