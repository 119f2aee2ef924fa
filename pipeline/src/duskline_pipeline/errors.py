from pydantic import ValidationError


class PipelineError(Exception):
    """A failure whose message is complete enough to print without a traceback."""


def format_field_errors(error: ValidationError) -> str:
    return "; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())
