package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/webp"
	"golang.org/x/sync/semaphore"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

const (
	// maxPixelCount admits the photos of 48, 50 and 64 megapixel phone cameras.
	maxPixelCount = 65_000_000
	// maxSourceSide admits a panorama. Decoding and resizing allocate much more per row than per pixel.
	maxSourceSide = 40_000
	// maxImageSide and maxThumbnailSide bound the longer side of what is stored.
	maxImageSide     = 2048
	maxThumbnailSide = 720
	jpegQuality      = 82
)

// imageFormat reads one accepted type of file. Its decode function reads a single frame.
type imageFormat struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
	readMetadata func(file []byte) metadata
}

var imageFormats = map[string]imageFormat{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode, readJPEGMetadata},
	"image/png":  {png.DecodeConfig, png.Decode, readPNGMetadata},
	"image/webp": {webp.DecodeConfig, webp.Decode, readWebPMetadata},
}

// decodedPixels bounds memory: a progressive JPEG takes up to 16 bytes per pixel to decode.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

// convertedImage is an upright JPEG without metadata, and its thumbnail.
type convertedImage struct {
	full, thumbnail []byte
	width, height   int
}

func convertImage(ctx context.Context, upload []byte) (convertedImage, error) {
	contentType := http.DetectContentType(upload)
	format, isAccepted := imageFormats[contentType]
	if !isAccepted {
		return convertedImage{}, apierror.New(http.StatusUnsupportedMediaType, api.ErrorCodeImageFormatUnsupported,
			fmt.Sprintf("file must be a JPEG, PNG or WebP image, but is %s", contentType))
	}
	pixelCount, err := checkHeader(format, upload)
	if err != nil {
		return convertedImage{}, err
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return convertedImage{}, err
	}
	defer decodedPixels.Release(pixelCount)

	decoded, err := format.decode(bytes.NewReader(upload))
	if err != nil {
		return convertedImage{}, newCorruptImageError(err)
	}
	full := flattenImage(format.readMetadata(upload).applyTo(shrinkImage(decoded, maxImageSide)))
	result := convertedImage{width: full.Bounds().Dx(), height: full.Bounds().Dy()}
	if result.full, err = encodeJPEG(full); err != nil {
		return convertedImage{}, err
	}
	result.thumbnail, err = encodeJPEG(shrinkImage(full, maxThumbnailSide))
	return result, err
}

// checkHeader returns the pixel count that an upload declares, without decoding its pixels.
func checkHeader(format imageFormat, upload []byte) (int64, error) {
	header, err := format.decodeConfig(bytes.NewReader(upload))
	if err != nil {
		return 0, newCorruptImageError(err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 {
		return 0, apierror.BadRequest(api.ErrorCodeImageCorrupt, "file has no pixels")
	}
	if pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSourceSide {
		return 0, apierror.BadRequest(api.ErrorCodeImageTooManyPixels,
			fmt.Sprintf("file has %d × %d pixels; the limits are %d in total and %d a side", header.Width, header.Height, maxPixelCount, maxSourceSide))
	}
	return pixelCount, nil
}

func shrinkImage(source image.Image, maxSide int) image.Image {
	width, height := source.Bounds().Dx(), source.Bounds().Dy()
	longerSide := max(width, height)
	if longerSide <= maxSide {
		return source
	}
	return imaging.Resize(source, max(1, width*maxSide/longerSide), max(1, height*maxSide/longerSide), imaging.Box)
}

// flattenImage draws a transparent image on white. JPEG would show its transparent pixels as black.
func flattenImage(source image.Image) image.Image {
	if imaging.IsOpaque(source) {
		return source
	}
	flattened := image.NewRGBA(source.Bounds())
	draw.Draw(flattened, flattened.Bounds(), image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(flattened, flattened.Bounds(), source, source.Bounds().Min, draw.Over)
	return flattened
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, source, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}

func newCorruptImageError(cause error) *apierror.Error {
	return apierror.BadRequest(api.ErrorCodeImageCorrupt, "file cannot be decoded: "+cause.Error())
}
