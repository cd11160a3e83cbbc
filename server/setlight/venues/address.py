def format_full_address(address: str, city_name: str) -> str:
    """Append `city_name` to `address`, unless the address already ends with it."""
    if address.endswith(city_name):
        return address
    return f"{address}, {city_name}" if address else city_name
