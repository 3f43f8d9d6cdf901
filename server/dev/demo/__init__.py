from dev.demo.content import (
    DEMO_ADMIN_EMAIL,
    DEMO_FOREMAN_LINK_TOKEN,
    DEMO_FOREMAN_PIN,
    DEMO_SITE_MANAGER_EMAIL,
)
from dev.demo.seeding import seed_demo_company

__all__ = [
    "DEMO_ADMIN_EMAIL",
    "DEMO_FOREMAN_LINK_TOKEN",
    "DEMO_FOREMAN_PIN",
    "DEMO_SITE_MANAGER_EMAIL",
    "seed_demo_company",
]
