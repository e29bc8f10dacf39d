{% extends "base.html" %}
{% block content %}
  <section>
    <h2>Zbyt wiele odświeżeń</h2>
    <p class="secondary">Prosimy odczekać minutę i otworzyć stronę ponownie.</p>
  </section>
{% endblock %}
