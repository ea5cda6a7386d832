import re
from pathlib import Path

from cochonnet.core.settings import Settings

EXAMPLE_PATH = Path(__file__).parents[1] / ".env.example"


def test_example_lists_every_setting():
    listed_names = re.findall(r"^#?([A-Z_]+)=", EXAMPLE_PATH.read_text(), re.MULTILINE)

    assert sorted(listed_names) == sorted(name.upper() for name in Settings.model_fields)
