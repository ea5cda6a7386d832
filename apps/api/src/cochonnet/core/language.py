from typing import Literal

# The languages of the text that the server writes for people.
Language = Literal["en", "fr"]
