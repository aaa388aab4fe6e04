"""Imports every model module, so that `Base.metadata` describes the whole schema."""

# ruff: noqa: F401
import tillsight.accounts.models
import tillsight.auth.models
import tillsight.businesses.models
import tillsight.documents.models
import tillsight.events.models
import tillsight.expenses.models
import tillsight.imports.models
import tillsight.integration.models
import tillsight.inventory.models
import tillsight.live.models
import tillsight.mail.models
import tillsight.messages.models
import tillsight.products.models
import tillsight.reports.models
import tillsight.reservations.models
import tillsight.rollups.models
import tillsight.sales.models
from tillsight.core.models import Base

metadata = Base.metadata
