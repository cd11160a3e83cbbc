"""Generators of small but real image, video and audio files."""

import json
import shlex
import subprocess
from io import BytesIO

import pillow_heif
from PIL import Image

pillow_heif.register_heif_opener()


def encode_image(image=None, image_format="JPEG", **save_options):
    buffer = BytesIO()
    (image or Image.new("RGB", (80, 100), "red")).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def run_ffmpeg(arguments, output_path):
    command = ["ffmpeg", "-v", "error", "-nostdin", "-y", *shlex.split(arguments), output_path]
    subprocess.run(command, check=True)
    return output_path


def write_video(path, *, seconds=1, size="64x96", rate=5, has_audio=True, options=""):
    """Write H.264/AAC that needs only a remux, unless the arguments make it non-compliant."""
    audio_input = "-f lavfi -i sine=sample_rate=8000" if has_audio else ""
    return run_ffmpeg(
        f"-f lavfi -i testsrc=size={size}:rate={rate} {audio_input} -t {seconds} "
        f"-c:v libx264 -preset ultrafast -pix_fmt yuv420p -movflags +faststart {options}",
        path,
    )


def write_audio(path, *, seconds=2, options=""):
    return run_ffmpeg(f"-f lavfi -i sine=sample_rate=8000 {options} -t {seconds}", path)


def erase_video_payload(path):
    """Overwrite the samples with zeros and keep the header, so that ffprobe still accepts it."""
    content = path.read_bytes()
    payload_offset = content.index(b"mdat") + 4
    path.write_bytes(content[:payload_offset] + bytes(len(content) - payload_offset))
    return path


def read_probe(path):
    command = ["ffprobe", "-v", "error", "-of", "json", "-show_format", "-show_streams", path]
    return json.loads(subprocess.check_output(command))


async def post_media(client, kind, content, file_name="upload"):
    return await client.post("/media", params={"kind": kind}, files={"file": (file_name, content)})


async def upload_media(client, kind, content):
    """Return the `{id, url}` of a successful upload."""
    response = await post_media(client, kind, content)
    assert response.status_code == 201, response.text
    return response.json()


def list_stored_files(settings):
    """Return the paths of all media files, relative to the media directory."""
    root = settings.media_directory
    return sorted(str(path.relative_to(root)) for path in root.rglob("*") if path.is_file())
