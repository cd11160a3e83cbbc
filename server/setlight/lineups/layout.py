"""Rewrites a pasted announcement or timetable into the lines that `parse_lineup` reads."""

import re

from setlight.lineups.time_parser import EXPLICIT_TIME, extract_set_times

_WEEKDAY = r"(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\.?,?"
_MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?"
)
_DAY = r"\d{1,2}(?:st|nd|rd|th|\.)?"
_DATE = rf"(?:(?:{_DAY} {_MONTH}|{_MONTH} {_DAY})(?:,? \d{{4}})?|\d\d?[./]\d\d?[./]\d{{2,4}})"
_EVENT_DETAIL = re.compile(
    rf"(?:{_WEEKDAY} )?{_DATE}|{_WEEKDAY} \d\d?[./]\d\d?\.?"
    r"|(?:tickets?|entry|price|doors|date|time|venue|location|address|genres?|info) ?:.*"
    r"|(?:free entry|tickets|more info)\b.*|[£€$] ?\d[\d.,]*(?: .*)?|(?:18|19|21)\+|www\.\S+",
    re.IGNORECASE,
)
_ROOM_HEADING = re.compile(
    r"((?:room|floor|stage) ?\w{1,3}|(?:\w+ ){1,2}(?:room|floor|stage)|(?:the )?"
    r"(?:garden|garten|terrace|basement|rooftop|courtyard|lounge|upstairs|downstairs))"
    r"(?:\W*$| [-–—|] )",
    re.IGNORECASE,
)
_LEADING_DECORATION = re.compile(r"^\W+")
_HASHTAG = re.compile(r"(?:^| )#[^\W\d]\w*")
_HANDLE = re.compile(r"(?:^| )\(?@([\w.]+)\)?(?= |$)")
_DASH = re.compile(r" [-–—] (?![^()\[\]]{0,60}[)\]])")
_LATER_TIME = re.compile(rf"(?<=[^\W\d]|\))(?<! to)(?<! til)(?<! till) (?={EXPLICIT_TIME}\W+\w)")
_SUBSTITUTIONS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in [
        (r"^midnight(?= ?[-–—] ?\d)", "00:00"),
        (rf"^(\d\d?|{EXPLICIT_TIME})( ?[-–—] ?)midnight\b", r"\1\g<2>00:00"),
        (rf"^(?:ab|from) (?={EXPLICIT_TIME})|^with ", ""),
        # Spreadsheet cells arrive with only a space between the start and the end.
        (rf"(?<!\S)({EXPLICIT_TIME})(?: ?(?:->|[→>~]) ?| )({EXPLICIT_TIME})(?!\S)", r"\1-\2"),
        (rf" ({EXPLICIT_TIME}(?: ?[-–—] ?{EXPLICIT_TIME})?) (\([^()]*\))$", r" \2 \1"),
        (r" \\+ ", ", "),
    ]
]


def normalize_layout(text: str) -> str:
    """Drop the lines about the event itself, and put each set on a line with its times."""
    lines = [line for raw_line in text.splitlines() for line in _rewrite_line(raw_line)]
    if lines and _has_only_times(lines[-1]):
        lines = _append_times_to_names(lines)
    return "\n".join(lines)


def _rewrite_line(raw_line: str) -> list[str]:
    line = _remove_handles(_HASHTAG.sub("", " ".join(raw_line.split()))).strip()
    undecorated_line = _LEADING_DECORATION.sub("", line)
    if not line or _EVENT_DETAIL.fullmatch(line) or _EVENT_DETAIL.fullmatch(undecorated_line):
        return []
    headings = []
    if heading := _ROOM_HEADING.match(undecorated_line):
        headings, line = [f"{heading[1]}:"], undecorated_line[heading.end() :]
    for pattern, replacement in _SUBSTITUTIONS:
        line = pattern.sub(replacement, line)
    sets = _LATER_TIME.split(line) if re.match(EXPLICIT_TIME, line) else [line]
    return headings + [_separate_names(item) for item in sets if item]


def _remove_handles(line: str) -> str:
    """A social media handle stands for a name only on a line without other text."""
    return _HANDLE.sub("", line).strip() or ", ".join(_HANDLE.findall(line))


def _separate_names(line: str) -> str:
    """One dash starts a subtitle, as in "Nova - live", and several separate names.

    A line with commas already has its separators.
    """
    names, _ = extract_set_times(line)
    separated_names, dash_count = _DASH.subn(", ", names)
    return line.replace(names, separated_names) if dash_count > 1 and "," not in names else line


def _has_only_times(line: str) -> bool:
    return not extract_set_times(line)[0]


def _append_times_to_names(lines: list[str]) -> list[str]:
    joined_lines: list[str] = []
    for line in lines:
        follows_name = joined_lines and extract_set_times(joined_lines[-1])[1].start is None
        if follows_name and _has_only_times(line):
            joined_lines[-1] += f" {line}"
        else:
            joined_lines.append(line)
    return joined_lines
