<section>
  <h2>Kosztorys</h2>
  <p class="secondary">z dnia {{ estimate.created_at | instant }}</p>
  {% if estimate.answered_at %}
    {% set is_accepted = estimate.status == "accepted" %}
    <p class="notice {{ 'green' if is_accepted else 'gray' }}" role="status">
      <strong>{{ "Zaakceptowano" if is_accepted else "Odrzucono" }} kwotę {{ estimate.total_gross | money }}</strong>
      {{ estimate.answered_at | instant }}{% if estimate.answer_channel == "phone" %}, w rozmowie z serwisem{% endif %}
    </p>
  {% endif %}
  <dl class="lines">
    {% for line in estimate.lines %}
      <div>
        <dt>{{ line.name }}<small class="secondary">{{ line.qty | quantity }} {{ line.unit }}</small></dt>
        <dd>{{ line.gross | money }}</dd>
      </div>
    {% endfor %}
  </dl>
  <dl>
    <div><dt>Netto</dt><dd>{{ estimate.total_net | money }}</dd></div>
    <div><dt>VAT</dt><dd>{{ estimate.total_vat | money }}</dd></div>
    <div class="total"><dt>Razem brutto</dt><dd>{{ estimate.total_gross | money }}</dd></div>
  </dl>
  {% if not estimate.answered_at %}
    <form method="post">
      <input type="hidden" name="estimateId" value="{{ estimate.id }}" autocomplete="off">
      <button class="button primary" name="isAccepted" value="true">Akceptuję koszt {{ estimate.total_gross | money }}</button>
      <details>
        <summary class="button">Rezygnuję z naprawy</summary>
        <p class="secondary">Czy na pewno odrzucić kosztorys? Zmiana tej decyzji wymaga kontaktu z serwisem.</p>
        <button class="button red" name="isAccepted" value="false">Tak, odrzucam kosztorys</button>
      </details>
    </form>
  {% endif %}
</section>
