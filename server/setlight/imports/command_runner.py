"""What the import commands share: the transaction, the progress bar and the output."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar
from zoneinfo import ZoneInfo

import typer

from setlight.cities.models import City
from setlight.command_context import open_command_context
from setlight.core.context import Context
from setlight.imports.flyers.ocr import FlyerReadingError
from setlight.imports.parsers.types import ImportFileError, ParsedVenue, ParseResult
from setlight.imports.pipeline.city_resolver import CityResolver, choose_dominant_city
from setlight.imports.pipeline.event_store import Outcome
from setlight.imports.pipeline.importer import ImportReport, import_events
from setlight.imports.pipeline.resolved_event import ResolvedEvent
from setlight.imports.pipeline.venue_resolver import LocationDefaults
from setlight.media.errors import InvalidMediaError

ResultT = TypeVar("ResultT")

_MAX_LABELS_PER_REASON = 10
_LOCATION_HINT = " --venue and --city supply a venue or a city that the file leaves out."


@dataclass(frozen=True)
class LocationOptions:
    venue_name: str | None
    city_name: str | None


def run_command(operation: Callable[[Context], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` in one transaction. Bad input ends the process with a one-line message."""

    async def run_operation() -> ResultT:
        async with open_command_context() as context:
            return await operation(context)

    try:
        return asyncio.run(run_operation())
    except (ImportFileError, FlyerReadingError, InvalidMediaError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error


def run_import(
    parse_input: Callable[[datetime], ParseResult],
    location: LocationOptions | None = None,
    *,
    is_dry_run: bool,
) -> None:
    """Import `parse_input(now)`. `location` is None for a command without those options."""
    run_command(
        lambda context: _import_result(
            context, parse_input(context.now), location, is_dry_run=is_dry_run
        )
    )


async def _import_result(
    context: Context,
    parse_result: ParseResult,
    location: LocationOptions | None,
    *,
    is_dry_run: bool,
) -> None:
    """Import with a progress bar and a summary on stderr. A dry run prints to stdout."""
    defaults = LocationDefaults()
    if location:
        defaults = LocationDefaults(
            location.venue_name, await _find_city(context, location.city_name)
        )
    json_lines = []
    with typer.progressbar(
        length=len(parse_result.events), label="Importing", file=typer.get_text_stream("stderr")
    ) as progress_bar:

        def record_progress(event: ResolvedEvent | None) -> None:
            progress_bar.update(1)
            if event and is_dry_run:
                json_lines.append(_serialize_event(event))

        report = await import_events(context, parse_result, defaults, on_progress=record_progress)
    if is_dry_run:
        await context.session.rollback()
    for line in json_lines:
        typer.echo(line)
    typer.echo(_format_summary(report, is_dry_run=is_dry_run), err=True)
    if report.skipped_items and not report.event_count:
        has_unused_option = location and not (location.venue_name and location.city_name)
        hint = _LOCATION_HINT if has_unused_option else ""
        raise ImportFileError(f"No event could be imported, for the reasons above.{hint}")


async def _find_city(context: Context, name: str | None) -> City | None:
    if name is None:
        return None
    cities = await CityResolver(context).list_candidates(ParsedVenue(locality=name))
    if city := choose_dominant_city(cities):
        return city
    if not cities:
        raise ImportFileError(f"--city: no city is called “{name}”.")
    raise ImportFileError(
        f"--city: “{name}” is ambiguous. Add the country, as in “{name}, {cities[0].country}”."
    )


def _serialize_event(event: ResolvedEvent) -> str:
    zone = ZoneInfo(event.venue.city.tz)
    return json.dumps(
        {
            "title": event.title,
            "startsAt": event.schedule.starts_at.astimezone(zone).isoformat(),
            "endsAt": event.schedule.ends_at.astimezone(zone).isoformat(),
            "venueName": event.venue.name,
            "status": event.status,
            "lineup": list(dict.fromkeys(slot.dj.name for slot in event.slots)),
        },
        ensure_ascii=False,
    )


def _format_summary(report: ImportReport, *, is_dry_run: bool) -> str:
    counts = ", ".join(f"{report.outcome_counts[outcome]} {outcome}" for outcome in Outcome)
    lines = [
        f"Events: {counts}. New DJ pages: {report.created_dj_count}. "
        f"Skipped: {len(report.skipped_items)}."
    ]
    labels_by_reason = defaultdict(list)
    for item in report.skipped_items:
        labels_by_reason[item.reason].append(item.label)
    for reason, labels in labels_by_reason.items():
        lines += [f"  {reason}", *(f"    {label}" for label in labels[:_MAX_LABELS_PER_REASON])]
        if len(labels) > _MAX_LABELS_PER_REASON:
            lines.append(f"    and {len(labels) - _MAX_LABELS_PER_REASON} more")
    return "\n".join([*lines, "Dry run: nothing was stored."] if is_dry_run else lines)
