{% extends "page.html" %}
{% import "macros.html" as ui %}

{% block body %}
<div class="share-heading">
  <div class="share-badges">
    {% if item.status == "cancelled" %}{{ ui.badge(kind_text.cancelled, "danger") }}{% endif %}
    {% if item.status == "past" %}{{ ui.badge(kind_text.past) }}{% endif %}
    {% block badges %}{% endblock %}
  </div>
  <h1>{% block title %}{% endblock %}</h1>
</div>
{% if item.status in ("cancelled", "past") %}
<div class="share-card share-row share-notice-{{ item.status }}">
  {{ ui.icon("alert-circle-outline") }}
  <p><strong>{{ kind_text[item.status ~ "_notice"] }}</strong> {{ item.cancel_reason or "" }}</p>
</div>
{% endif %}
{% block details %}{% endblock %}
{% endblock %}

{% block footer %}
{% if item.status not in ("cancelled", "past") %}
{% if has_web_app %}<p class="share-muted share-loading">{{ kind_text.loading }}</p>{% endif %}
<noscript><p class="share-muted">{{ kind_text.no_script }}</p></noscript>
{% endif %}
<div class="share-actions">
  {% if item.status != "cancelled" %}
  {% set directions_url = "https://www.google.com/maps/dir/?api=1&destination=%f,%f" % (item.lat, item.lng) %}
  {{ ui.button(directions_url, "navigate-outline", text.directions, is_primary=item.status != "past") }}
  {% endif %}
  {% if item.status in ("cancelled", "past") %}
  {{ ui.button("/", "map-outline", text.open_map, is_primary=true) }}
  {% else %}
  {{ ui.button(calendar_path, "calendar-outline", text.calendar) }}
  {% endif %}
</div>
{% endblock %}
