"""Operator commands: `setlight --help`."""

import asyncio
import json
import sys
from pathlib import Path

import asyncpg
import typer
from sqlalchemy.exc import DBAPIError

from setlight.accounts import commands as account_commands
from setlight.app import create_app
from setlight.core.logs import configure_logging
from setlight.core.settings import Settings, load_settings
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


def main() -> None:
    """The entry point of the `setlight` script. Standard output carries only a command's result."""
    configure_logging()
    load_settings(Settings)
    try:
        app()
    except DBAPIError as error:
        sys.exit(f"The command failed: {error.orig}")
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"The command failed: {error}")
