"""Writes the logs of the application and of its libraries to stderr, as one JSON object a line."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

QUERY_STRING = re.compile(r"\?[^\s\"']+")
URL_CREDENTIALS = re.compile(r"(?<=://)[^\s/]*@")
# RequestLogMiddleware replaces uvicorn's access log; the others log routine steps at INFO.
WARNING_ONLY_LOGGER_NAMES = ("alembic", "httpx", "uvicorn.access")


def remove_url_secrets(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Libraries put whole URLs, with link tokens and search terms, in messages and exceptions."""
    for key, value in event.items():
        if isinstance(value, str):
            event[key] = URL_CREDENTIALS.sub("", QUERY_STRING.sub("", value))
    return event


SHARED_PROCESSORS: list[Processor] = [
    structlog.stdlib.add_log_level,
    structlog.stdlib.add_logger_name,
    structlog.processors.TimeStamper(fmt="iso"),
    # Unlike dict_tracebacks, this omits local variables, which can hold passwords.
    structlog.processors.format_exc_info,
    remove_url_secrets,
]


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=SHARED_PROCESSORS, processor=structlog.processors.JSONRenderer()
    )


def configure_logging() -> None:
    structlog.configure(
        processors=[*SHARED_PROCESSORS, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(capture=True)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    for name in WARNING_ONLY_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
