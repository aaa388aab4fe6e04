"""Imports every model module, so that `Base.metadata` describes the whole schema."""

import tillsight.auth.models
import tillsight.businesses.models
import tillsight.integration.models
import tillsight.products.models
import tillsight.rollups.models
import tillsight.sales.models  # noqa: F401
from tillsight.core.models import Base

metadata = Base.metadata
