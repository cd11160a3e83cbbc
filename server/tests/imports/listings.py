"""Builders of small listing files."""

import json
from io import BytesIO

from PIL import Image, ImageDraw

LINEUP_HEADER = "Event,Date,Venue,City,Room,Artist,Set start,Set end"


def build_event_node(**overrides):
    return {
        "@type": "MusicEvent",
        "name": "Low Orbit",
        "startDate": "2027-02-05T23:00:00",
        "location": {"name": "Kesselwerk", "address": {"addressLocality": "Berlin"}},
        "performer": [{"@type": "Person", "name": "Madra Vey"}],
        **overrides,
    }


def build_page(*documents):
    scripts = (
        f'<script type="application/ld+json">{json.dumps(document)}</script>'
        for document in documents
    )
    return f"<!doctype html><html><body>{''.join(scripts)}</body></html>".encode()


def build_entry(*extra_lines, **overrides):
    """Return a VEVENT. An override of None leaves its property out."""
    properties = {
        "UID": "a1",
        "SUMMARY": "Madra Vey all night",
        "DTSTART": "20270205T230000",
        "LOCATION": "Kesselwerk\\, Berlin",
        **overrides,
    }
    lines = [f"{name}:{value}" for name, value in properties.items() if value is not None]
    return "\r\n".join(["BEGIN:VEVENT", *lines, *extra_lines, "END:VEVENT"])


def build_calendar(*components):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *components, "END:VCALENDAR"]).encode()


def build_lineup_csv(*rows):
    return "\n".join([LINEUP_HEADER, *rows]).encode()


def build_flyer(*lines):
    """Return a PNG with light lettering on a dark background."""
    image = Image.new("RGB", (600, 100 * len(lines) + 40), "#101020")
    for index, line in enumerate(lines):
        ImageDraw.Draw(image).text((40, 40 + 100 * index), line, fill="white", font_size=48)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
