"""Runs the seed's actions in chronological order, so document numbers follow their dates."""

import heapq
from collections.abc import Callable
from datetime import datetime
from functools import partial
from itertools import count
from typing import Any

from seed.clock import TODAY, set_clock
from serwo.core.clock import get_business_date


class Scheduler:
    def __init__(self) -> None:
        self.queue: list[tuple[datetime, int, Callable[[], object]]] = []
        self.sequence = count()

    def add_action(self, instant: datetime, action: Callable[..., object], *arguments: Any) -> None:
        """Queue `action(*arguments)`, unless `instant` is on a day after today."""
        if get_business_date(instant) <= TODAY:
            heapq.heappush(self.queue, (instant, next(self.sequence), partial(action, *arguments)))

    def run_actions(self) -> None:
        """Run each action with the clock at its instant. An action may queue further ones."""
        while self.queue:
            instant, _, action = heapq.heappop(self.queue)
            with set_clock(instant):
                action()
