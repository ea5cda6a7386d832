{% extends "page.html" %}
{% import "macros.html" as ui %}

{% block body %}
<div class="share-heading share-message">
  <h1>{{ preview.title }}</h1>
  <p>{{ preview.description }}</p>
</div>
{% endblock %}

{% block footer %}{{ ui.button("/", "map-outline", text.open_map, is_primary=true) }}{% endblock %}
