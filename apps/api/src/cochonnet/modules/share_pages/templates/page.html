<div id="share-summary">
  <main class="share-page">
    <div class="share-hero">
      {% block hero %}{% include "artwork.svg" %}{% endblock %}
      <a class="share-brand" href="/">Cochonnet</a>
    </div>
    <div class="share-body">{% block body %}{% endblock %}</div>
    <div class="share-footer">{% block footer %}{% endblock %}</div>
  </main>
</div>
