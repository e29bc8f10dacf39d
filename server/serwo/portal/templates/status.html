{% extends "base.html" %}
{% block title %}Zlecenie {{ order.number }} – {{ company.name }}{% endblock %}

{% block header %}
  <p>{{ company.name }}{% if company.is_demo %} · wersja demonstracyjna{% endif %}</p>
  <h1>Zlecenie {{ order.number }}</h1>
  {% if device_name %}
    <p>{{ device_name }}</p>
  {% endif %}
{% endblock %}

{% block content %}
  {% if refusal_code %}
    <p class="notice red" role="alert">
      <strong>Nie zapisaliśmy tej odpowiedzi</strong>
      {% if refusal_code == "estimate_superseded" %}
        Kosztorys się zmienił. Prosimy sprawdzić jego aktualną wersję.
      {% elif refusal_code == "estimate_already_answered" %}
        Ten kosztorys ma już odpowiedź. Aby ją zmienić, prosimy o kontakt.
      {% else %}
        Ten kosztorys nie wymaga już decyzji.
      {% endif %}
    </p>
  {% endif %}

  <section class="{{ headline.tone }}">
    {% include "headline.html" %}
    {% if step_number %}
      <ol class="steps" aria-label="Postęp zlecenia">
        {% for step_name in step_names %}
          <li {% if loop.index <= step_number %}class="reached"{% endif %} {% if loop.index == step_number %}aria-current="step"{% endif %}>{{ step_name }}</li>
        {% endfor %}
      </ol>
    {% endif %}
    <dl>
      <div><dt>Data przyjęcia</dt><dd>{{ order.opened_at | instant }}</dd></div>
      {% if is_unfinished and order.scheduled_at %}
        <div><dt>Termin wizyty</dt><dd>{{ order.scheduled_at | instant }}</dd></div>
      {% endif %}
      {% if is_unfinished and order.due_date %}
        <div><dt>Planowany termin</dt><dd>{{ order.due_date | date }}</dd></div>
      {% endif %}
      {% if step_number and order.finished_at %}
        <div><dt>Data wykonania</dt><dd>{{ order.finished_at | instant }}</dd></div>
      {% endif %}
    </dl>
  </section>

  {% if estimate %}
    {% include "estimate.html" %}
  {% endif %}

  <section>
    <h2>Kontakt z serwisem</h2>
    <p>{{ company.name }}</p>
    {% if company.address %}
      <p class="secondary">{{ company.address }}<br>{{ [company.postal_code, company.city] | select | join(" ") }}</p>
    {% endif %}
    {% if company.phone %}
      <a class="button" href="tel:{{ company.phone }}">Zadzwoń: {{ company.phone | phone }}</a>
    {% endif %}
    {% if company.email %}
      <a class="button" href="mailto:{{ company.email }}">{{ company.email }}</a>
    {% endif %}
  </section>
{% endblock %}
