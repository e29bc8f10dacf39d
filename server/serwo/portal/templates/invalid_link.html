{% extends "base.html" %}
{% block content %}
  <section>
    <h2>Ten link jest nieaktywny</h2>
    <p class="secondary">Link wygasł, został wyłączony albo jest niepełny. Aby poznać status zlecenia, prosimy o kontakt z serwisem.</p>
  </section>
{% endblock %}
