// In a browser Mapbox needs mapbox-gl, which is proprietary and reports usage.
export const mapbox = null;
