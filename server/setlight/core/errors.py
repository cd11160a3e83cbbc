"""Errors that reach the client. Each `message` is shown to the user as it is."""

from starlette.exceptions import HTTPException


class ApiError(HTTPException):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.message = message
        self.field_errors = field_errors


class UnauthorizedError(ApiError):
    def __init__(self, message: str = "Please sign in again.", code: str = "unauthorized") -> None:
        super().__init__(401, code, message, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(403, code, message)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"We couldn’t find that {resource_name}.")


class ConflictError(ApiError):
    def __init__(self, message: str, code: str = "conflict") -> None:
        super().__init__(409, code, message)


class PayloadTooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(413, "too_large", message)


class InvalidFieldError(ApiError):
    """`field_name` is the camelCase path in the request, such as `lineup.2.setStart`."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(422, "invalid_input", message, field_errors={field_name: message})


class ServiceUnavailableError(ApiError):
    def __init__(self, message: str = "Setlight is having trouble. Try again in a moment.") -> None:
        super().__init__(503, "unavailable", message)
