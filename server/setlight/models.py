"""Registers all tables, for processes that do not import every domain."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from setlight.core.database import Base


def register_models() -> MetaData:
    import_module("setlight.core.task_queue")
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"setlight.{path.parent.name}.models")
    return Base.metadata
