{% extends "item.html" %}
{% import "macros.html" as ui %}

{% block hero %}
{% if item.poster_url %}
<img class="share-backdrop" src="{{ item.thumbnail_url }}" alt="" />
<img class="share-poster" src="{{ item.poster_url }}" alt="{{ text.poster }}" fetchpriority="low" />
{% else %}
{{ super() }}
{% endif %}
{% endblock %}

{% block title %}{{ item.name }}{% endblock %}

{% block badges %}
{{ ui.badge(kind_text.name, "tournament", "trophy") }}
{% if item.approved %}{{ ui.badge(text.approved, "accent", "checkmark-circle") }}{% endif %}
{% if item.licence_required %}{{ ui.badge(text.licence_required) }}{% endif %}
{% endblock %}

{% block details %}
<dl class="share-facts">
  {% for label, value in [
    (text.format_label, text.formats[item.format]),
    (text.category_label, text.categories[item.category]),
    (text.entry_label, entry_fee),
  ] %}
  <div class="share-card"><dt class="share-muted">{{ label }}</dt><dd>{{ value }}</dd></div>
  {% endfor %}
</dl>
<div class="share-rows">
  {{ ui.row("calendar-outline", start, text.local_time) }}
  {% if item.pitch_name or item.address %}
  {{ ui.row("location-outline", item.pitch_name or item.address, item.address if item.pitch_name else text.address) }}
  {% endif %}
  {% if item.club_name %}{{ ui.row("people-outline", item.club_name, text.club) }}{% endif %}
  {% if phone %}<a href="tel:{{ item.organizer_phone }}">{{ ui.row("call-outline", phone, text.call) }}</a>{% endif %}
</div>
{{ ui.prose(text.description, item.description) }}
{% endblock %}
