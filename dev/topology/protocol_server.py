"""Serves a stand-in over its real protocol, so that the production adapter can call it."""

import asyncio
import json
import time
import wave
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

import click
from aiohttp import web
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.server.stand_ins.report_script import build_report_json
from dev.server.stand_ins.transcriber import ScriptedTranscriber
from dev.server.switches import Switches
from redloop.integrations.protocols import ChatRequest

HOST = "127.0.0.1"
MAX_REQUEST_BYTES = 256 * 1024 * 1024
SAMPLE_ANSWER = "This is a sample answer."


@dataclass(frozen=True)
class ProtocolHandler:
    # Shared with ProtocolServer.ts, which sets the latency and counts the requests.
    state_directory: Path

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        await self._record_and_delay(envelope.original_content or b"")
        return "250 OK"

    async def complete_chat(self, request: web.Request) -> web.Response:
        await self._record_and_delay(await request.read())
        body = await request.json()
        content = SAMPLE_ANSWER
        if "response_format" in body:
            schema = body["response_format"]["json_schema"]["schema"]
            chat_request = ChatRequest(body["messages"], response_schema=schema)
            content = build_report_json(chat_request, Switches())
        chunk = {"choices": [{"delta": {"content": content}, "finish_reason": "stop"}]}
        frames = f"data: {json.dumps(chunk)}\n\ndata: [DONE]\n\n"
        return web.Response(text=frames, content_type="text/event-stream")

    async def transcribe_audio(self, request: web.Request) -> web.Response:
        file_field = (await request.post())["file"]
        if not isinstance(file_field, web.FileField):
            raise web.HTTPBadRequest(text="file: a file part is required")
        wav_bytes = file_field.file.read()
        with wave.open(BytesIO(wav_bytes)) as wav:
            audio_seconds = wav.getnframes() / wav.getframerate()
        await self._record_and_delay(str(audio_seconds).encode(), latency_factor=audio_seconds)
        segments = [
            {"start": segment.start_seconds, "end": segment.end_seconds, "text": segment.text}
            for segment in ScriptedTranscriber().transcribe_audio(wav_bytes)
        ]
        return web.json_response({"segments": segments})

    async def _record_and_delay(self, content: bytes, latency_factor: float = 1) -> None:
        latency_ms = float((self.state_directory / "latency-ms").read_text())
        (self.state_directory / "requests" / str(time.time_ns())).write_bytes(content)
        await asyncio.sleep(latency_ms / 1000 * latency_factor)


async def serve_smtp(handler: ProtocolHandler, port: int) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), HOST, port
    )
    await server.serve_forever()


@click.command()
@click.argument("protocol", type=click.Choice(["smtp", "chat", "transcription"]))
@click.argument("port", type=int)
@click.argument("state_directory", type=Path)
def run_protocol_server(protocol: str, port: int, state_directory: Path) -> None:
    handler = ProtocolHandler(state_directory)
    if protocol == "smtp":
        asyncio.run(serve_smtp(handler, port))
        return
    app = web.Application(client_max_size=MAX_REQUEST_BYTES)
    if protocol == "chat":
        app.router.add_post("/v1/chat/completions", handler.complete_chat)
    else:
        app.router.add_post("/inference", handler.transcribe_audio)
    web.run_app(app, host=HOST, port=port, shutdown_timeout=1)


if __name__ == "__main__":
    run_protocol_server()
