class InvalidMediaError(Exception):
    """A file's content is unusable. The argument is the explanation shown to the uploader."""
