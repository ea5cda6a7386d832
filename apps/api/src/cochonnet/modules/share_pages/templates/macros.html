{% macro icon(name) %}{% include "icons/" ~ name ~ ".svg" %}{% endmacro %}

{% macro badge(label, tone=none, icon_name=none) %}
<span class="share-badge{% if tone %} share-badge-{{ tone }}{% endif %}">
  {% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ label }}
</span>
{% endmacro %}

{% macro row(icon_name, title, caption) %}
<div class="share-row">
  <span class="share-tile">{{ icon(icon_name) }}</span>
  <p><strong>{{ title }}</strong> <span class="share-muted">{{ caption }}</span></p>
</div>
{% endmacro %}

{% macro button(url, icon_name, label, is_primary=false) %}
<a class="share-button{% if is_primary %} share-button-primary{% endif %}" href="{{ url }}">
  {{ icon(icon_name) }}{{ label }}
</a>
{% endmacro %}

{% macro prose(label, content) %}
{% if content %}
<section>
  <h2 class="share-label">{{ label }}</h2>
  <p class="share-prose">{{ content }}</p>
</section>
{% endif %}
{% endmacro %}
