import pytest

from tests.support.imports import ImportRunner


@pytest.fixture
def sales_importer(business, tmp_path):
    return ImportRunner("import-sales", business, tmp_path)


@pytest.fixture
def product_importer(business, tmp_path):
    return ImportRunner("import-products", business, tmp_path)
