class PipelineError(Exception):
    """A failure whose message is complete enough to print without a traceback."""
