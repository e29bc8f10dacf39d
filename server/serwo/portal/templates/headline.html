{% set icon_paths = {
  "blue": "M8 5H5v16h14V5h-3M8 3h8v4H8zM9 12h6M9 16h4",
  "teal": "M3 8h18v12H3zM9 8V4h6v4M3 13h18M8 13v2M16 13v2",
  "amber": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5l3 2",
  "green": "m5 12 5 5 9-10",
  "gray": "m9 4-5 5 5 5M4 9h11a5 5 0 0 1 0 10h-4",
  "red": "m6 6 12 12M18 6 6 18",
} %}
<div class="headline">
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_paths[headline.tone] }}"/></svg>
  <div>
    <h2>{{ headline.title }}</h2>
    <p class="secondary">{{ headline.description }}</p>
  </div>
</div>
