{% extends "item.html" %}
{% import "macros.html" as ui %}

{% block title %}{{ item.pitch_name }}{% endblock %}

{% block badges %}
{% if item.status in ("open", "full") %}{{ ui.badge(seats, "accent" if item.free_seats else none) }}{% endif %}
{{ ui.badge(text.formats[item.format]) }}
{% endblock %}

{% block details %}
<div class="share-rows">
  {{ ui.row("calendar-outline", start, text.local_time) }}
  {% if item.address %}{{ ui.row("location-outline", item.address, text.address) }}{% endif %}
</div>
<section class="share-card">
  <h2 class="share-card-title">{{ text.players }} <span>{{ item.taken_seats }}/{{ item.total_players }}</span></h2>
  <ul class="share-seats">
    {% for player in item.players %}
    <li>
      <span class="share-avatar" aria-hidden="true">{{ player.display_name[:2] | upper }}</span>
      {{ player.display_name }}
      {% if player.id == item.organizer_id %}<small>{{ text.organizer }}</small>{% endif %}
    </li>
    {% for _ in range(player.guest_count) %}
    <li>
      <span class="share-avatar" aria-hidden="true">+1</span>
      {{ text.guest }} <small>{{ player.display_name }}</small>
    </li>
    {% endfor %}
    {% endfor %}
    {% for _ in range(item.free_seats if item.status == "open" else 0) %}
    <li class="share-seat-free"><span class="share-avatar" aria-hidden="true">+</span>{{ text.free_seat }}</li>
    {% endfor %}
  </ul>
</section>
{{ ui.prose(text.notes, item.notes) }}
{% endblock %}
