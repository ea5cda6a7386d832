import uvicorn

from cochonnet.core.settings import Settings

MAX_WEBSOCKET_MESSAGE_BYTES = 64 * 1024
GRACEFUL_SHUTDOWN_SECONDS = 10
# Longer than the idle timeout of common reverse proxies, so that the proxy closes first.
KEEP_ALIVE_SECONDS = 75


def run_server(app_factory_path: str, settings: Settings, *, process_count: int = 1) -> None:
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=process_count,
        log_config=None,
        # The access log holds client addresses and query strings.
        access_log=False,
        # The application reads forwarded headers itself, from TRUSTED_PROXIES only.
        proxy_headers=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Events are about 100 bytes; a compression context would cost memory on every socket.
        ws_per_message_deflate=False,
    )
