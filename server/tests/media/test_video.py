import pytest
from PIL import Image

from setlight.media import video
from setlight.media.errors import InvalidMediaError
from tests.media_files import erase_video_payload, read_probe, run_ffmpeg, write_audio, write_video

HDR_HEVC_OPTIONS = (
    "-c:v libx265 -x265-params log-level=none -pix_fmt yuv420p10le "
    "-color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc"
)


@pytest.fixture
def source_path(tmp_path):
    return tmp_path / "source.mp4"


def convert_video(source_path):
    video.write_clip_variants(source_path, source_path.parent)
    return source_path.with_name("video.mp4")


def read_video_stream(path):
    return read_probe(path)["streams"][0]


def test_compliant_video_is_only_remuxed(source_path):
    output_path = convert_video(write_video(source_path))

    hashes = [
        run_ffmpeg(f"-i {path} -map 0:v -c copy -f md5", path.with_suffix(".md5")).read_text()
        for path in (source_path, output_path)
    ]
    assert hashes[0] == hashes[1]


@pytest.mark.parametrize(
    ("size", "options", "expected_size"),
    [
        ("1080x1920", "", (720, 1280)),
        ("1440x1440", "", (720, 720)),
        ("65x97", "-pix_fmt yuv444p", (64, 96)),
        ("64x96", "-vf setsar=2", (128, 96)),
    ],
)
def test_video_is_fitted_into_720p(source_path, size, options, expected_size):
    write_video(source_path, seconds=0.4, size=size, options=options)

    stream = read_video_stream(convert_video(source_path))

    assert (stream["width"], stream["height"], stream["pix_fmt"]) == (*expected_size, "yuv420p")


def test_rotated_video_is_turned_upright(source_path):
    content = write_video(source_path, size="96x64").read_bytes()
    # The option that writes a display matrix differs between ffmpeg versions.
    matrix_offset = content.index(b"tkhd") + 44
    quarter_turn = bytes.fromhex("00000000 00010000 00000000 ffff0000 00000000")
    source_path.write_bytes(
        content[:matrix_offset] + quarter_turn + content[matrix_offset + len(quarter_turn) :]
    )

    stream = read_video_stream(convert_video(source_path))

    assert (stream["width"], stream["height"], stream.get("side_data_list")) == (64, 96, None)


def test_hdr_hevc_becomes_8_bit_sdr_h264(source_path):
    stream = read_video_stream(convert_video(write_video(source_path, options=HDR_HEVC_OPTIONS)))

    assert (stream["codec_name"], stream["pix_fmt"]) == ("h264", "yuv420p")
    assert stream["color_transfer"] == "bt709"


def test_webm_becomes_h264_with_aac(tmp_path):
    source_path = write_video(tmp_path / "source.webm", options="-c:v libvpx -c:a libopus")

    streams = read_probe(convert_video(source_path))["streams"]

    assert [stream["codec_name"] for stream in streams] == ["h264", "aac"]


def test_video_whose_sound_outlasts_its_picture_is_accepted(tmp_path):
    options = "-vf trim=duration=1 -c:v libvpx -c:a libopus"
    source_path = write_video(tmp_path / "source.webm", seconds=4, options=options)

    duration = read_probe(convert_video(source_path))["format"]["duration"]

    assert float(duration) == pytest.approx(4, abs=0.2)


def test_silent_60_fps_video_becomes_30_fps(source_path):
    write_video(source_path, rate=60, has_audio=False)

    streams = read_probe(convert_video(source_path))["streams"]

    assert [stream["avg_frame_rate"] for stream in streams] == ["30/1"]


@pytest.mark.parametrize("rate", [5, 60], ids=["remux", "transcode"])
def test_location_is_removed(source_path, rate):
    write_video(source_path, rate=rate, options="-metadata location=+52.5200+013.4050/")
    assert "location" in read_probe(source_path)["format"]["tags"]

    assert "location" not in read_probe(convert_video(source_path))["format"]["tags"]


def test_header_precedes_samples_for_progressive_playback(source_path):
    write_video(source_path, options="-movflags -faststart")

    content = convert_video(source_path).read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_poster_and_thumbnail_are_written(source_path):
    directory = convert_video(write_video(source_path, size="400x800")).parent

    with Image.open(directory / "full.jpg") as poster, Image.open(directory / "thumb.jpg") as thumb:
        assert (poster.size, thumb.size) == ((400, 800), (256, 512))


def test_video_within_the_tolerance_is_trimmed_to_60_seconds(source_path):
    write_video(source_path, seconds=60.4, size="16x16", has_audio=False)

    duration = read_probe(convert_video(source_path))["format"]["duration"]

    assert float(duration) == pytest.approx(60, abs=0.05)


@pytest.mark.parametrize("rate", [5, 60], ids=["remux", "transcode"])
def test_video_with_corrupt_samples_is_refused(source_path, rate):
    erase_video_payload(write_video(source_path, rate=rate))

    with pytest.raises(InvalidMediaError, match="damaged"):
        convert_video(source_path)


def test_compliant_video_with_a_corrupt_section_is_refused(source_path):
    content = bytearray(write_video(source_path, seconds=10).read_bytes())
    start, end = len(content) // 2, len(content) * 3 // 4
    content[start:end] = b"\xff" * (end - start)
    source_path.write_bytes(content)

    with pytest.raises(InvalidMediaError, match="damaged"):
        convert_video(source_path)


def test_truncated_video_is_refused(source_path):
    content = write_video(source_path, seconds=10).read_bytes()
    source_path.write_bytes(content[: len(content) // 2])

    with pytest.raises(InvalidMediaError, match="incomplete"):
        convert_video(source_path)


def test_audio_file_is_refused(tmp_path):
    with pytest.raises(InvalidMediaError, match="no picture"):
        video.inspect_video(write_audio(tmp_path / "track.m4a"))


def test_playlist_is_refused(source_path, tmp_path):
    write_video(tmp_path / "sibling.mp4")
    source_path.write_text("ffconcat version 1.0\nfile sibling.mp4\n")

    with pytest.raises(InvalidMediaError, match="MP4, MOV or WebM"):
        video.inspect_video(source_path)


def test_conversion_stops_at_the_timeout(source_path, monkeypatch):
    monkeypatch.setattr(video, "TRANSCODE_TIMEOUT_SECONDS", 0.001)

    with pytest.raises(InvalidMediaError, match="took too long"):
        convert_video(write_video(source_path))
