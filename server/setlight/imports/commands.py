"""Operator commands that create events and unclaimed DJ pages from files."""

import json
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer

from setlight.core.context import Context
from setlight.imports.command_runner import LocationOptions, run_command, run_import
from setlight.imports.flyers.name_matching import FlyerNames
from setlight.imports.flyers.reading import read_flyer_names
from setlight.imports.parsers.calendar import RecurrenceWindow
from setlight.imports.parsers.lineup_csv import parse_lineup_csv
from setlight.imports.parsers.listing import NoEventDataError, parse_listing
from setlight.imports.parsers.setlists import parse_setlists
from setlight.imports.parsers.spreadsheet_dates import DateOrder, parse_unambiguous_start
from setlight.imports.parsers.types import (
    ImportFileError,
    ParsedEvent,
    ParsedSet,
    ParseResult,
)
from setlight.media.images import write_image_variants
from setlight.media.urls import MediaVariant

app = typer.Typer()

_RECURRENCE_HISTORY = timedelta(days=10 * 365)

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
DryRun = Annotated[
    bool, typer.Option("--dry-run", help="Store nothing, and print one JSON object per event.")
]
VenueName = Annotated[str | None, typer.Option(help="The venue of events that name none.")]
CityName = Annotated[str | None, typer.Option(help="The city of events that name no known one.")]
DateOrderOption = Annotated[
    DateOrder | None, typer.Option(help="How to read an ambiguous date such as 03/04/2019.")
]


@app.command()
def import_listing(
    file: InputFile, city: CityName = None, venue: VenueName = None, dry_run: DryRun = False
) -> None:
    """Import a saved web page, a JSON-LD document or an iCalendar file, past events included."""

    def parse_file(now: datetime) -> ParseResult:
        window = RecurrenceWindow.from_now(now, history=_RECURRENCE_HISTORY)
        result = parse_listing(file.read_bytes(), window)
        if not result.has_event_data:
            raise NoEventDataError
        return result

    run_import(parse_file, LocationOptions(venue, city), is_dry_run=dry_run)


@app.command()
def import_lineups(
    file: InputFile, date_order: DateOrderOption = None, dry_run: DryRun = False
) -> None:
    """Import a CSV with the columns Event, Date, Venue, City, Room, Artist, Set start, Set end."""
    run_import(lambda _: parse_lineup_csv(file.read_bytes(), date_order), is_dry_run=dry_run)


@app.command()
def import_setlists(
    file: InputFile,
    venue: VenueName = None,
    city: CityName = None,
    date_order: DateOrderOption = None,
    dry_run: DryRun = False,
) -> None:
    """Import setlist titles ("date - DJ @ venue, city") or a cue sheet."""
    location = LocationOptions(venue, city)
    run_import(
        lambda _: parse_setlists(file.read_bytes(), date_order), location, is_dry_run=dry_run
    )


@app.command()
def import_flyer(
    image: InputFile,
    start: Annotated[str | None, typer.Option(help='Such as "2027-02-05 23:00".')] = None,
    venue: Annotated[str | None, typer.Option(help="The event's venue.")] = None,
    city: Annotated[str | None, typer.Option(help="The venue's city.")] = None,
    title: Annotated[str, typer.Option(help="The event's title.")] = "",
    dry_run: DryRun = False,
) -> None:
    """List the names on a flyer. With --start, --venue and --city, confirm and store them."""
    if any((start, venue, city)) and not (start and venue and city):
        raise typer.BadParameter("--start, --venue and --city are needed together.")
    starts_at = parse_unambiguous_start(start) if start else None
    if start and starts_at is None:
        raise typer.BadParameter('--start needs the form "2027-02-05 23:00".')
    names = run_command(lambda context: _read_image(context, image))
    if starts_at is None:
        _print_names(names, title, is_dry_run=dry_run)
        return
    lineup = names.known_names if dry_run else _confirm_names(names)

    def build_result(_: datetime) -> ParseResult:
        if not lineup:
            raise ImportFileError("The lineup is empty, so nothing was stored.")
        return ParseResult([ParsedEvent(title, starts_at, sets=tuple(map(ParsedSet, lineup)))])

    run_import(build_result, LocationOptions(venue, city), is_dry_run=dry_run)


async def _read_image(context: Context, image_path: Path) -> FlyerNames:
    """Read the image as an upload is read: upright, in sRGB and bounded in size."""
    with TemporaryDirectory() as output_directory, image_path.open("rb") as source:
        write_image_variants(source, Path(output_directory))
        return await read_flyer_names(context, Path(output_directory) / MediaVariant.FULL)


def _print_names(names: FlyerNames, title: str, *, is_dry_run: bool) -> None:
    if is_dry_run:
        unknown_fields = dict.fromkeys(["startsAt", "endsAt", "venueName", "status"])
        event = {"title": title or None, **unknown_fields, "lineup": names.known_names}
        typer.echo(json.dumps(event, ensure_ascii=False))
    for heading, items in (("Known DJs", names.known_names), ("Other text", names.other_names)):
        typer.echo("\n  ".join([f"{heading}: {len(items)}", *items]), err=is_dry_run)
    typer.echo("Nothing was stored. Add --start, --venue and --city to confirm names.", err=True)


def _confirm_names(names: FlyerNames) -> list[str]:
    return [
        name
        for name in names.known_names + names.other_names
        if typer.confirm(f"Is {name} on the lineup?", default=name in names.known_names, err=True)
    ]
