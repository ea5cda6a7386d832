from html.parser import HTMLParser


class ParsedPage(HTMLParser):
    """The visible text, Open Graph properties, tags and links of an HTML response."""

    def __init__(self, response):
        super().__init__()
        self.properties = {}
        self.tags = []
        self.links = []
        self._text_parts = []
        self.feed(response.text)
        self.text = " ".join(" ".join(self._text_parts).split())

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        self.tags.append(tag)
        if "property" in attributes:
            self.properties[attributes["property"]] = attributes["content"]
        if tag == "a":
            self.links.append(attributes["href"])

    def handle_data(self, data):
        if "body" in self.tags:
            self._text_parts.append(data)
