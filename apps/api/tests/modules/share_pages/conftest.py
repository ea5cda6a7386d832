import gzip

import pytest

INDEX_HTML = """<!doctype html>
<html lang="en">
  <head><title>Cochonnet</title><script>applyTheme();</script></head>
  <body><div id="root"></div><script src="/entry.js" defer></script></body>
</html>"""


@pytest.fixture
async def web_client(create_client, tmp_path):
    """The client of an application that hosts a small web export."""
    directory = tmp_path / "web"
    directory.mkdir()
    (directory / "index.html").write_text(INDEX_HTML)
    (directory / "entry.js").write_text("start();")
    (directory / "entry.js.gz").write_bytes(gzip.compress(b"startCompressed();"))
    (directory / f"chunk-{'0a' * 16}.js").write_text("load();")
    (tmp_path / "outside.txt").write_text("private")
    return await create_client(web_app_directory=directory, web_extra_origins=["https://ads.example"])
