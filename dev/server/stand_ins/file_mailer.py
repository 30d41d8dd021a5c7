import asyncio
from datetime import UTC, datetime
from email.message import EmailMessage
from pathlib import Path
from uuid import uuid4


class FileMailer:
    """Writes each message to an .eml file. File names sort in sending order."""

    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def send_message(self, message: EmailMessage) -> list[str]:
        await asyncio.to_thread(self._write_message, message)
        return []

    def _write_message(self, message: EmailMessage) -> None:
        self.output_directory.mkdir(parents=True, exist_ok=True)
        stem = f"{datetime.now(UTC):%Y%m%d-%H%M%S-%f}-{uuid4().hex[:8]}"
        temporary_path = self.output_directory / f".{stem}.tmp"
        temporary_path.write_bytes(message.as_bytes())
        temporary_path.replace(self.output_directory / f"{stem}.eml")
