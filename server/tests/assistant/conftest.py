import queue
import socket
import threading

import httpx
import pytest
import socketio
import uvicorn
from anyio.from_thread import start_blocking_portal

EVENT_TIMEOUT_SECONDS = 30


class RecordingSocket:
    """A Socket.IO client whose events a synchronous test can wait for."""

    def __init__(self, portal):
        self.portal = portal
        self.events = queue.Queue()
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.put((name, payload)))
        self.client.on("connect", lambda: self.events.put(("connect", None)))
        self.client.on("connect_error", lambda error: self.events.put(("connect_error", error)))
        self.client.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))

    def open_connection(self, url, auth):
        """Return the `connect` or `connect_error` event."""
        options = {"auth": auth, "transports": ["websocket"], "wait": False}
        self.portal.call(lambda: self.client.connect(url, **options))
        return self.events.get(timeout=EVENT_TIMEOUT_SECONDS)

    def close_connection(self):
        self.portal.call(self.client.disconnect)

    def receive_until(self, event_name):
        events = [self.events.get(timeout=EVENT_TIMEOUT_SECONDS)]
        while events[-1][0] != event_name:
            events.append(self.events.get(timeout=EVENT_TIMEOUT_SECONDS))
        return events


@pytest.fixture
def integrations(assistant_integrations):
    return assistant_integrations


@pytest.fixture
def server_url(app):
    config = uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def live_client(server_url, tech_client):
    """The tech over real HTTP, where a request returns while its answer still runs."""
    with httpx.Client(
        base_url=server_url, headers=dict(tech_client.headers), timeout=EVENT_TIMEOUT_SECONDS
    ) as client:
        yield client


@pytest.fixture
def create_socket(server_url):
    sockets = []
    with start_blocking_portal() as portal:

        def create_socket():
            sockets.append(RecordingSocket(portal))
            return sockets[-1]

        yield create_socket
        for recording_socket in sockets:
            recording_socket.close_connection()


@pytest.fixture
def connect_socket(create_socket, server_url, issue_tokens):
    def connect_socket(user):
        recording_socket = create_socket()
        auth = {"token": issue_tokens(user).access_token}
        assert recording_socket.open_connection(server_url, auth) == ("connect", None)
        return recording_socket

    return connect_socket
