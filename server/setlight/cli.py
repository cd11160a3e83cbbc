"""Operator commands: `setlight --help`."""

import asyncio
import json
from pathlib import Path

import typer

from setlight.accounts import commands as account_commands
from setlight.app import create_app
from setlight.core.settings import Settings
from setlight.dependencies import create_production_dependencies
from setlight.imports import commands as import_commands
from setlight.migration import migrate_database

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(account_commands.app)
app.add_typer(import_commands.app)


@app.command("migrate")
def run_migrations() -> None:
    """Migrate the database at DATABASE_URL and load the genres and cities."""
    asyncio.run(migrate_database(Settings().database_url))


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document of the production API."""
    settings = Settings()
    document = create_app(settings, create_production_dependencies(settings)).openapi()
    output_path.write_text(json.dumps(document, indent=2) + "\n")
