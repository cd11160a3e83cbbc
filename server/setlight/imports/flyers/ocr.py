"""Text recognition on flyers with Tesseract."""

import os
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import pytesseract
from PIL import Image, ImageOps

_TIMEOUT_SECONDS = 30
_SPARSE_TEXT = "--psm 11"
_ADAPTIVE_THRESHOLD = "-c thresholding_method=2"


class FlyerReadingError(Exception):
    """The flyer could not be read. The message is written for the user."""


@dataclass(frozen=True)
class TextLine:
    text: str
    # From 0 to 100: the lowest of the line's words.
    confidence: float
    top: int
    left: int


def recognize_lines(image_path: Path) -> list[TextLine]:
    """Return the lines of two passes, for dark and for light lettering, in reading order."""
    # Tesseract's threads compete with each other and make a pass several times slower.
    os.environ["OMP_THREAD_LIMIT"] = "1"
    try:
        with Image.open(image_path) as image:
            grayscale_image = image.convert("L")
    except FileNotFoundError as error:
        raise FlyerReadingError("This flyer is no longer stored. Upload it again.") from error
    # pytesseract writes a temporary file, and BMP needs no compression.
    inverted_image = ImageOps.invert(grayscale_image)
    grayscale_image.format = inverted_image.format = "BMP"
    lines = _run_pass(grayscale_image, _SPARSE_TEXT)
    lines += _run_pass(inverted_image, f"{_SPARSE_TEXT} {_ADAPTIVE_THRESHOLD}")
    return sorted(lines, key=lambda line: (line.top, line.left))


def _run_pass(image: Image.Image, config: str) -> list[TextLine]:
    try:
        words = pytesseract.image_to_data(
            image, config=config, timeout=_TIMEOUT_SECONDS, output_type=pytesseract.Output.DICT
        )
    except pytesseract.TesseractNotFoundError as error:
        raise FlyerReadingError(
            "Reading flyers is unavailable, because Tesseract isn’t installed on the server."
        ) from error
    except RuntimeError as error:
        raise FlyerReadingError("We couldn’t read this flyer. Type the lineup instead.") from error
    indexes_by_line = defaultdict(list)
    for index, text in enumerate(words["text"]):
        if text.strip():
            line_key = words["block_num"][index], words["par_num"][index], words["line_num"][index]
            indexes_by_line[line_key].append(index)
    return [
        TextLine(
            text=" ".join(words["text"][index] for index in indexes),
            confidence=min(words["conf"][index] for index in indexes),
            top=words["top"][indexes[0]],
            left=words["left"][indexes[0]],
        )
        for indexes in indexes_by_line.values()
    ]
